export { MemoriesScreen as default } from '@/screens/memories/MemoriesScreen';
