import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { startApp } from '@/app/start-app';
import { bindings } from '@/modules/bindings';
import { bind } from '@/services/bindings';

bind(bindings);
void startApp();
registerRootComponent(Root);
