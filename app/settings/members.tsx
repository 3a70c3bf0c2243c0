export { FamilyScreen as default } from '@/screens/sharing/FamilyScreen';
