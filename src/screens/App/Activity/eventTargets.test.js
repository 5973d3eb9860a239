import { ACTIVITY_CATEGORIES, ACTIVITY_EVENT_TYPES } from '@truckside/domain/activity';
import { i18n } from '@i18n/translations';
import { getEventTarget } from './eventTargets';

test.each(['en', 'es'])('language %s has a text for exactly the event types that the server can write', (language) => {
  const { events, categories } = i18n.getResourceBundle(language, 'activity');
  const translatedTypes = Object.entries(events).flatMap(([targetType, texts]) =>
    Object.keys(texts).map((eventName) => `${targetType}.${eventName}`),
  );

  expect(translatedTypes.sort()).toEqual([...ACTIVITY_EVENT_TYPES].sort());
  expect(Object.keys(categories)).toEqual(ACTIVITY_CATEGORIES);
});

test('every event except a deletion opens a screen', () => {
  const typesWithoutRoute = ACTIVITY_EVENT_TYPES.filter((type) => !getEventTarget({ type }).routeName);

  expect(typesWithoutRoute).toEqual(ACTIVITY_EVENT_TYPES.filter((type) => type.endsWith('.deleted')));
});
