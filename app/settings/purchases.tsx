export { PurchasesScreen as default } from '@/screens/settings/PurchasesScreen';
