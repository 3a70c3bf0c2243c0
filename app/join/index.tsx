export { JoinScreen as default } from '@/screens/sharing/JoinScreen';
