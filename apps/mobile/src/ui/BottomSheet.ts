export * from './screen/BottomSheet';
