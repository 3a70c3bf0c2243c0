export { ProfileListScreen as default } from '@/screens/profiles/ProfileListScreen';
