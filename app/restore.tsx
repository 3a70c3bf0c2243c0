export { RestoreScreen as default } from '@/screens/archive/RestoreScreen';
