export * from './PermissionNotice';
export * from './useAudioPlayback';
export * from './useAudioRecording';
export * from './useElapsedSec';
export * from './useLatest';
export * from './usePermission';
