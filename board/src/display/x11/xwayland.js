/**
 * XWayland grants every grab while the Wayland desktop stays usable, and the environment does not
 * always give it away. Newer versions have an extension of that name; older ones name their outputs.
 */
export async function isXwayland({ client, screen, ask, extension }) {
  const extensions = await ask(client, "ListExtensions");
  if (extensions.includes("XWAYLAND")) return true;

  const randr = await extension("randr");
  const resources = await ask(randr, "GetScreenResourcesCurrent", screen.root);
  const outputs = await Promise.all(
    resources.outputs.map((id) => ask(randr, "GetOutputInfo", id, resources.config_timestamp)),
  );
  return outputs.some(({ name }) => name.startsWith("XWAYLAND"));
}
