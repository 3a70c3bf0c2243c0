export { DeletedItemsScreen as default } from '@/screens/settings/DeletedItemsScreen';
