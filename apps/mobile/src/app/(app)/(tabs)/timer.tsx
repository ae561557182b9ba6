export { TimerTabScreen as default } from '@/tools/timer/TimerTabScreen';
