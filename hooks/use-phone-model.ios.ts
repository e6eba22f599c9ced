import { useFocusEffect } from '@react-navigation/native';
import { organiseAtPauses } from '@/stores/capture/phone-model';

export function usePhoneModel(): void {
  useFocusEffect(organiseAtPauses);
}
