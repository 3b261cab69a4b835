import { registerApp } from './registerApp';
import { createDeviceServices } from './services/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address at build time');

registerApp(createDeviceServices(apiUrl));
