import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { IOS, phone } from './native/phone';
import {
  launch,
  nativeViews,
  onAndroid,
  openFirstMeal,
  pass,
  pick,
  setAppState,
  storedMeals,
  tap,
} from './phone-app';

const heading = (name) => screen.queryByRole('heading', { name });

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await pass(200);
}

function spinWheelsTo(date) {
  const [wheels] = nativeViews('RNDatePicker');
  if (IOS) fireEvent(wheels, 'change', { nativeEvent: { timestamp: Date.parse(date) } });
  else act(() => DeviceEventEmitter.emit('dateChange', { date, id: wheels.props.id }));
}

beforeEach(() => launch());

test('an entry takes details and a new time, and every screen opens', async () => {
  await tap('Take photo');
  await tap(/Saved/);
  fireEvent.changeText(screen.getByLabelText('Title'), '김치찌개');
  fireEvent.changeText(screen.getByLabelText('Calories'), '650');
  await tap('4 stars');
  await tap('Would eat again');

  await tap(/^Date and time/);
  expect(nativeViews('RNDatePicker')[0].props).toMatchObject({
    date: expect.stringMatching(/^2026-03-02T12:30/),
    [IOS ? 'timeZoneOffsetInMinutes' : 'timezoneOffsetInMinutes']: '0',
    locale: 'en',
    theme: 'light',
  });
  spinWheelsTo('2026-03-01T19:05:00.000Z');
  await tap('Done', { wait: 600 });
  expect(storedMeals()).toMatchObject([
    { title: '김치찌개', calories: 650, rating: 4, capturedAt: '2026-03-01T10:05:00.000Z' },
  ]);

  await tap('View photo');
  expect(screen.getByLabelText('Meal photo')).toBeOnTheScreen();
  await tap('Back');
  await tap('Back');
  await tap('Open diary');
  expect(heading('Yesterday')).toBeOnTheScreen();
  await tap('Go-to');
  expect(screen.getByTestId('meal-row')).toHaveTextContent(/김치찌개.*650 kcal/);
  await tap('Map');
  await tap('Show list');
  expect(screen.getByText(/^No places yet/)).toBeOnTheScreen();
  await tap('Settings');
  expect(screen.getByText('1 of 50 entries used')).toBeOnTheScreen();
  await tap('Privacy and credits');
  expect(heading('Credits')).toBeOnTheScreen();
  await tap('Back');
  await tap('Sign in');
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
});

test('an edit that cannot be saved says so, and is kept for Retry even after leaving', async () => {
  await tap('Take photo');
  await tap(/Saved/);
  phone.databaseFull = true;
  fireEvent.changeText(screen.getByLabelText('Note'), 'salty');
  await tap('Back');
  expect(screen.getByText('Couldn’t save your changes')).toBeOnTheScreen();

  await openFirstMeal();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('salty');
  phone.databaseFull = false;
  await tap('Retry');
  expect(storedMeals()).toMatchObject([{ note: 'salty' }]);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('counts read right in both languages with no Intl.PluralRules', async () => {
  expect(Intl.PluralRules).toBeUndefined();
  await pick({});
  await openFirstMeal();
  const stars = () => screen.getAllByRole('radio').map((star) => star.props.accessibilityLabel);
  expect(stars().slice(0, 2)).toEqual(['1 star', '2 stars']);

  await setAppState('background');
  phone.language = 'ko';
  await setAppState('active');
  expect(stars().slice(0, 2)).toEqual(['별 1개', '별 2개']);
});

test('a new time zone applies with no restart, and moves no earlier meal', async () => {
  await tap('Take photo');
  phone.timeZone = 'America/Los_Angeles';
  await tap('Take photo');
  expect(storedMeals()).toMatchObject([
    { utcOffsetMin: 540, mealType: 'lunch' },
    { utcOffsetMin: -480, mealType: 'dinner' },
  ]);
  await tap('Open diary');
  expect(screen.root).toHaveTextContent(/Monday, March 2.*Lunch.*12:30/);
  expect(screen.root).toHaveTextContent(/TodayDinner7:30/);
});

onAndroid('the back button closes a sheet, a screen, a tab and then the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await pick({});
  await openFirstMeal();
  await tap('Delete');
  expect(heading('Delete this meal?')).toBeOnTheScreen();
  await pressBack();
  expect(heading('Delete this meal?')).toBeNull();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  await pressBack();
  await tap('Settings');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(exit).not.toHaveBeenCalled();
  await pressBack();
  expect(exit).toHaveBeenCalledTimes(1);
});
