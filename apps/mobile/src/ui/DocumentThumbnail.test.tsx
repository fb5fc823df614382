import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { DocumentThumbnail } from './DocumentThumbnail';

it.each([
  { isPrivate: false, imageCount: 1 },
  { isPrivate: true, imageCount: 0 },
])('renders $imageCount images when isPrivate is $isPrivate', ({ isPrivate, imageCount }) => {
  render(<DocumentThumbnail uri="data:image/jpeg;base64,AAAA" isPrivate={isPrivate} />);

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(imageCount);
});
