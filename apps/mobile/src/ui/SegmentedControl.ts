export * from './controls/SegmentedControl';
