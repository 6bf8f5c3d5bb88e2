import {
  CamelCasePlugin,
  type IdentifierNode,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
} from 'kysely';

// Code says `userId` and SQL says `user_id`. Kysely's plugin does that by copying each query's tree,
// which costs as much as building it; renaming while the SQL is written costs next to nothing.

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({name}: IdentifierNode) {
    this.append(
      this.sanitizeIdentifier(name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`)),
    );
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({node}: PluginTransformQueryArgs) {
    return node;
  }
}

export const configFor = (pool: PostgresPool): KyselyConfig => ({
  dialect: new SnakeCaseDialect({pool}),
  plugins: [new CamelCaseRows({maintainNestedObjectKeys: true})],
});
