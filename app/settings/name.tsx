export { AuthorNameScreen as default } from '@/screens/settings/AuthorNameScreen';
