import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { ActionButton, AppText, Sheet, Stepper } from '@/components/ui';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import { buildDocument } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressSystemBack, typeKeystrokes } from '@/test/support/user-actions';

// The components under test replace one screen inside the real shell.
let mockScreenContent = null;
jest.mock('@/app/about', () => ({ AboutScreen: () => mockScreenContent }));

function renderAsScreen(element, document = null) {
  mockScreenContent = element;
  return renderApp({ document, route: 'About' });
}

describe('Stepper', () => {
  function WidthStepper({ isOptional }) {
    const [value, setValue] = useState(0.2);
    const onClear = isOptional ? () => setValue(null) : undefined;
    return (
      <>
        <Stepper
          label="Width"
          min={0.2}
          max={20}
          step={0.1}
          value={value}
          onChange={setValue}
          onClear={onClear}
        />
        <AppText>{`value=${value}`}</AppText>
      </>
    );
  }

  test('steps without floating-point error', async () => {
    await renderAsScreen(<WidthStepper />);
    await pressButton('Increase Width');

    expect(screen.getByText('value=0.3')).toBeOnTheScreen();
  });

  test('reads a decimal comma', async () => {
    await renderAsScreen(<WidthStepper />);
    fireEvent.changeText(screen.getByLabelText('Width'), '0,35');

    expect(screen.getByText('value=0.35')).toBeOnTheScreen();
  });

  test('does not keep the valid prefix of an out-of-range number', async () => {
    await renderAsScreen(<WidthStepper />);
    typeKeystrokes('Width', ['1', '15', '150']);

    expect(screen.getByText('Enter a number from 0.2 to 20.')).toBeOnTheScreen();
    expect(screen.getByText('value=0.2')).toBeOnTheScreen();
  });

  test('clears an optional value below its minimum', async () => {
    await renderAsScreen(<WidthStepper isOptional />);
    await pressButton('Decrease Width');

    expect(screen.getByText('value=null')).toBeOnTheScreen();
  });
});

describe('Sheet', () => {
  function SheetWithButton({ title, children }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <ActionButton label={`Open ${title}`} onPress={() => setIsOpen(true)} />
        <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      </>
    );
  }

  const nestedSheets = (
    <SheetWithButton title="outer">
      <SheetWithButton title="inner" />
    </SheetWithButton>
  );

  test('does not render its content while closed', async () => {
    const Content = jest.fn();
    await renderAsScreen(
      <SheetWithButton title="outer">
        <Content />
      </SheetWithButton>,
    );

    expect(Content).not.toHaveBeenCalled();
  });

  test('hides the screen behind it from screen readers', async () => {
    await renderAsScreen(nestedSheets);
    await pressButton('Open outer');

    expect(screen.queryByRole('button', { name: 'Open outer' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('Back closes only the top sheet', async () => {
      await renderAsScreen(nestedSheets);
      await pressButton('Open outer');
      await pressButton('Open inner');
      await pressSystemBack();

      expect(screen.queryByRole('heading', { name: 'inner' })).toBeNull();
      expect(screen.getByRole('heading', { name: 'outer' })).toBeOnTheScreen();
    });

    test('Back ignores the sheet of a covered screen', async () => {
      const { openRoute, getRoute } = await renderAsScreen(nestedSheets);
      await pressButton('Open outer');
      await openRoute('RecentlyDeleted');
      await pressSystemBack();

      expect(getRoute().name).toBe('About');
      expect(screen.getByRole('heading', { name: 'outer' })).toBeOnTheScreen();
    });
  }
});

test('a screen that throws shows a button that navigates back', async () => {
  function FailingContent() {
    throw new Error('render failed');
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { getRoute } = await renderAsScreen(<FailingContent />);
  consoleError.mockRestore();
  await pressButton('Go back');

  expect(getRoute().name).toBe('Home');
});

test('a rejected undoable edit gives no success feedback', async () => {
  function InvalidEditButton() {
    const applyUndoableEdit = useUndoableEdit();
    const invalidateScale = (document) => ({ ...document, metresPerPixel: NaN });
    return (
      <ActionButton label="Apply" onPress={() => applyUndoableEdit(invalidateScale, 'Applied')} />
    );
  }
  const { services } = await renderAsScreen(<InvalidEditButton />, buildDocument());

  await pressButton('Apply');

  expect(services.haptics.playFeedback.mock.calls).toEqual([['press'], ['error']]);
});
