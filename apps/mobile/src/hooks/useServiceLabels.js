import { useTranslation } from 'react-i18next';
import { useCatalogue } from './useCatalogue';
import { useFormat } from './useFormat';

/** A pro's services as `[{label, ids}]`, where a category ticked whole is one entry. */
export function useServiceLabels(subcategoryIds) {
  const { t } = useTranslation();
  const format = useFormat();
  const catalogue = useCatalogue();
  return catalogue.grouped(subcategoryIds).flatMap(({ category, subcategories }) => {
    const ids = subcategories.map(({ id }) => id);
    return ids.length === catalogue.childrenOf(category.id).length
      ? { label: t('services.whole', { category: format.categoryName(category) }), ids }
      : subcategories.map((service) => ({
          label: format.categoryName(service),
          ids: [service.id],
        }));
  });
}
