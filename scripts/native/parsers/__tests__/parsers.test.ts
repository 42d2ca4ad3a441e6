/** @jest-environment node */
import { listAbstractSignatures, listOverrideSignatures } from '../jvm';
import { listMessageSends, listMethods } from '../objectiveC';
import { listPinnedSelectors, listSyntaxErrorLines } from '../swift';

describe('Objective-C', () => {
  it('reads a declaration and its definition as the same method', () => {
    const expected = [
      { selector: 'listWorkouts:pageSize:', types: ['void', 'NSString*', 'double'] },
    ];

    expect(
      listMethods('- (void)listWorkouts:(NSString * _Nullable)token\n pageSize:(double)size;'),
    ).toEqual(expected);
    expect(
      listMethods('- (void)listWorkouts:(nullable NSString *)a pageSize:(double)b\n{\n}'),
    ).toEqual(expected);
  });

  it('keeps the labels of a nested message out of the outer selector', () => {
    const source = 'Store *_store; [_store startWithHandler:^{ [self emit:@"a:"]; } reject:b];';

    expect(listMessageSends(source, ['Store'])).toEqual([
      { className: 'Store', selector: 'startWithHandler:reject:' },
    ]);
  });

  it('reads the initializer of an allocated instance', () => {
    expect(listMessageSends('[[Store alloc] initWithName:name];', ['Store'])).toContainEqual({
      className: 'Store',
      selector: 'initWithName:',
    });
  });
});

describe('Swift', () => {
  it('reports no error in valid code', () => {
    expect(listSyntaxErrorLines('func add(a: Int) -> Int {\n  return a + 1\n}')).toEqual([]);
  });

  it('reports the line of a missing parenthesis', () => {
    expect(listSyntaxErrorLines('let a = 1\nfunc add(a: Int {\n}')).toEqual([2]);
  });

  it('reads pinned selectors in an extension', () => {
    const source = 'extension Store {\n  @objc(load:reject:)\n  func load(_ a: A, reject: B) {}\n}';

    expect(listPinnedSelectors(source)).toEqual([
      { className: 'Store', selector: 'load:reject:', parameterCount: 2 },
    ]);
  });
});

describe('Java and Kotlin', () => {
  it('reads an abstract method and its override as the same signature', () => {
    const expected = ['listWorkouts(String?, Double)'];

    expect(
      listAbstractSignatures('public abstract void listWorkouts(@Nullable String a, double b);'),
    ).toEqual(expected);
    expect(
      listOverrideSignatures('override fun listWorkouts(\n  a: String?,\n  b: Double,\n) {}'),
    ).toEqual(expected);
  });

  it('ignores an override in a comment', () => {
    expect(listOverrideSignatures('// override fun getStatus(promise: Promise)')).toEqual([]);
  });
});
