export { ExportImportScreen as default } from '@/screens/archive/ExportImportScreen';
