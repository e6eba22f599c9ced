import { useFocusEffect } from '@react-navigation/native';
import { organiseAtPauses } from '@/stores/phone-model';

export function usePhoneModel(): void {
  useFocusEffect(organiseAtPauses);
}
