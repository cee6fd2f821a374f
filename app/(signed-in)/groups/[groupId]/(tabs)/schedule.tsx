export { TabHeader as default } from '@/widgets/TabHeader';
