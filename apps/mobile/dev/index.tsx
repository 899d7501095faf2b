import { registerRootComponent } from 'expo';

import { PreviewRoot } from './preview/PreviewRoot';

registerRootComponent(PreviewRoot);
