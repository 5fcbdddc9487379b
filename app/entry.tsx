import { ImportProgress } from '@/components/capture/import-progress';
import { ConflictBanner } from '@/components/entry/conflict-banner';
import { HeroLayout } from '@/components/entry/hero-layout';
import { LocationCard } from '@/components/entry/location-card';
import { NoteCard } from '@/components/entry/note-card';
import { NutritionCard } from '@/components/entry/nutrition-card';
import { SaveGuard } from '@/components/entry/save-guard';
import { TitleField } from '@/components/entry/title-field';
import { VerdictCard } from '@/components/entry/verdict-card';
import { WhenChips } from '@/components/entry/when-chips';
import { WithMeal } from '@/components/entry/with-meal';
import type { ScreenProps } from '@/constants/routes';
import type { MealEntry } from '@/domain/meal';
import { useEntryForm } from '@/hooks/use-entry-form';

function Editor({ entry }: { entry: MealEntry }) {
  const form = useEntryForm(entry);
  return (
    <HeroLayout entry={entry}>
      <TitleField form={form} />
      <WhenChips form={form} />
      <ImportProgress />
      <SaveGuard form={form} />
      {entry.syncState === 'conflict' && <ConflictBanner entry={entry} />}
      <VerdictCard form={form} />
      <NoteCard form={form} />
      <NutritionCard form={form} />
      <LocationCard form={form} />
    </HeroLayout>
  );
}

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  return (
    <WithMeal id={route.params.id}>{(entry) => <Editor key={entry.id} entry={entry} />}</WithMeal>
  );
}
