import { exportApp } from '@/dev/expo-export';
import { APP_ENV } from '@/dev/local-cloud/addresses';

exportApp(['web'], '.build/e2e', { ...APP_ENV, DAYLEAF_BINDINGS: 'dev/bindings.ts' });
