import { client } from '../api/client';

export const fetchHealth = () => client.get('/health');

export const fetchCategories = () => client.get('/categories');
