import { seedDemo } from '../../dev/demo';
import { test } from './test';

test('make the demo', ({ world }) => seedDemo(world));
