import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

// Config plugins change native projects only.
const config: ExpoConfig = { ...releaseConfig, plugins: [] };

export default config;
