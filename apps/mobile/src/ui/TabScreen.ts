export * from './screen/TabScreen';
