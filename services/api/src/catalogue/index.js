import cleaning from './cleaning.js';
import finance from './finance.js';
import installation from './installation.js';
import moving from './moving.js';
import outsourcing from './outsourcing.js';
import tutoring from './tutoring.js';

/** Each top category followed by its subcategories, in the order that the app shows them. */
export const categories = [moving, cleaning, installation, outsourcing, tutoring, finance].flat();

export const categoryById = new Map(categories.map((category) => [category.id, category]));
