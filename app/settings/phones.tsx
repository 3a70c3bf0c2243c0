export { PhonesScreen as default } from '@/screens/recovery/PhonesScreen';
