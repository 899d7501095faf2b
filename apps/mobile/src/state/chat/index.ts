export { answerEnded, messageDiscarded } from './actions';
export * from './answers';
export * from './answerStreamsSlice';
export * from './chatOptionsSlice';
export * from './conversations';
export * from './history';
export { getEditPosition, type Thread, type UnsentMessage } from './thread';
export * from './threadsSlice';
