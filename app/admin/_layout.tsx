export { SessionStack as default } from '@/components/navigation/SessionStack';
