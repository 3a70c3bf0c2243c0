export { NewProfileScreen as default } from '@/screens/profiles/NewProfileScreen';
