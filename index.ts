import { registerApp } from '@/bootstrap/registerApp';
import { createPhoneServices } from '@/services/createPhoneServices';

registerApp(createPhoneServices);
