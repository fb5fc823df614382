import { screen } from '@testing-library/react-native';
import { createOwner, createPosition } from '../../../test/api-owner';
import { renderSignedInApp } from '../../../test/render-app';

it('names the months of a gap that follows a job with a course inside it', async () => {
  const owner = await createOwner();
  await createPosition(owner, { startMonth: '2015-02', endMonth: '2018-06' });
  await createPosition(owner, { startMonth: '2016-01', endMonth: '2016-12' });
  await createPosition(owner, { startMonth: '2019-03' });

  await renderSignedInApp(owner);

  expect(screen.root).toHaveTextContent(/Gap of 8 monthsJul 2018 – Feb 2019/);
});
