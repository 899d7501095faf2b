export { startCapture } from './capture';
export { MicrophoneCard } from './MicrophoneCard';
export { RecentRecordings } from './RecentRecordings';
export { RecorderMonitor } from './RecorderMonitor';
export { RecorderStatusView } from './RecorderStatusView';
export { useMicrophoneToggle } from './useMicrophoneToggle';
