// Stands in for each of navigation/chunks/, since `require.context` is Metro's and Jest lacks it.
export default (file) => require(`../../../screens/${file}`);
