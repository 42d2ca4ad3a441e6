import { runCommand } from '../project';

export function checkKotlinStyle(): string[] {
  runCommand('ktlint', ['--relative', 'android/**/*.kt', '!android/**/build/**']);
  return [];
}
