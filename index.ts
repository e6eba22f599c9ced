import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { bindings } from '@/modules/bindings';
import { bind } from '@/services/bindings';
import { launch } from '@/stores/launch';

bind(bindings);
void launch();
registerRootComponent(Root);
