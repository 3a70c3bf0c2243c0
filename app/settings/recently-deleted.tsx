export { RecentlyDeletedScreen as default } from '@/screens/settings/RecentlyDeletedScreen';
