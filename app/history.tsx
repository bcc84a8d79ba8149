export { HistoryScreen as default } from '@/ui/history/HistoryScreen';
