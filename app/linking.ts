import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/services/navigation';

/** A phone's Back needs no addresses, and its share links are taken by services/shares. */
export const LINKING: LinkingOptions<StackRoutes> | undefined = undefined;
