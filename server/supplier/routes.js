export function routes(api, { config }) {
  api.get(
    '/supplier',
    { config: { public: true }, schema: { summary: "The supplier's name and contacts" } },
    () => ({ supplier: config.supplier }),
  );
}
