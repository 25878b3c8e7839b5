package httpapi

import "wardline/server/internal/model"

const defaultPageLimit = 50

func toPage(limit, offset *int) model.Page {
	return model.Page{Limit: model.GetOrDefault(limit, defaultPageLimit), Offset: model.GetOrDefault(offset, 0)}
}

// convertItems never returns nil, so an empty list is encoded as [].
func convertItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
