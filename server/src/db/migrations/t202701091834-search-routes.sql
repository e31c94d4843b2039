-- The app's navigator keeps the parameter `state` for itself.
update notifications set route = regexp_replace(route, '([?&])state=', '\1stateCode=')
where type = 'saved_search_match' and route like '/buyer?%state=%';
