import { screen } from '@testing-library/react-native';
import { createOwner, createPosition } from '../api-owner';
import { renderSignedInApp } from '../render-app';
import { enterText, pressButton, selectMonth } from '../user-actions';

it('shows the first position with a "Missing evidence" badge', async () => {
  await renderSignedInApp(await createOwner());

  await pressButton('Add first position');
  await enterText('Title', 'Electrician');
  await selectMonth('Start month', '2019', 'Mar');
  await selectMonth('End month', '2022', 'Jun');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Electrician/ })).toHaveTextContent(
    /Missing evidence/,
  );
  expect(screen.getByText('Mar 2019 – Jun 2022')).toBeOnTheScreen();
});

it('shows a gap of 6 months between 2022-06 and 2023-01', async () => {
  const owner = await createOwner();
  await createPosition(owner, { title: 'Electrician', startMonth: '2019-03', endMonth: '2022-06' });
  await createPosition(owner, { title: 'Technician', startMonth: '2023-01' });

  await renderSignedInApp(owner);

  expect(screen.root).toHaveTextContent(/Technician.*Gap of 6 months.*Electrician/);
});
