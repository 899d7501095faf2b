export * from './createTestStore';
export * from './factories';
export * from './fakeApi';
export * from './fakeServices';
export * from './pressByTestId';
export * from './renderScreen';
export * from './screenReader';
