import cleaning from './cleaning.js';
import moving from './moving.js';

/** Each top category followed by its subcategories, in the order that the app shows them. */
export const categories = [moving, cleaning].flat();

export const categoryById = new Map(categories.map((category) => [category.id, category]));
