import { exercises } from '@unaga/core';
import { translations } from '../src/i18n';

it.each(exercises.map(({ id }) => id))(
  '%s has a name, a prompt and a lesson',
  id => {
    const text = expect.any(String);
    expect(translations.en.exercises[id]).toMatchObject({
      name: text,
      say: { prompt: text, lesson: text },
    });
  },
);
