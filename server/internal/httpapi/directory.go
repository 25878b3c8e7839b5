package httpapi

import (
	"context"
	"strings"

	"wardline/server/internal/model"
)

// GetDirectory reads the version before the rows, so a concurrent import leaves the client an outdated ETag
// and never outdated rows under a current one.
func (h *Handlers) GetDirectory(ctx context.Context, request GetDirectoryRequestObject) (GetDirectoryResponseObject, error) {
	version, err := h.Directory.GetVersion(ctx)
	if err != nil {
		return nil, err
	}
	etag := `"` + version + `"`
	if strings.Contains(model.GetOrDefault(request.Params.IfNoneMatch, ""), etag) {
		return GetDirectory304Response{}, nil
	}
	hospitals, err := h.Directory.ListEntries(ctx)
	return GetDirectory200JSONResponse{
		Body:    Directory{Items: convertItems(hospitals, toDirectoryEntry)},
		Headers: GetDirectory200ResponseHeaders{ETag: etag},
	}, err
}

func toDirectoryEntry(row model.Hospital) DirectoryEntry {
	return DirectoryEntry{
		ID: row.ID, Name: row.Name, Type: row.Type, City: row.City, State: row.State, Lat: row.Lat, Lng: row.Lng, TransferPhone: row.Phone(),
	}
}
