import { serveBuild } from '@/dev/static-server';

void serveBuild('.build/e2e', 8099);
