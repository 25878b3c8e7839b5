package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"

	"wardline/server/internal/model"
)

// encodedDirectoryResponse sends cached JSON, where the generated response type would encode it for each request.
type encodedDirectoryResponse struct {
	etag    string
	content []byte
}

func (r encodedDirectoryResponse) VisitGetDirectoryResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("ETag", r.etag)
	w.WriteHeader(http.StatusOK)
	_, err := w.Write(r.content)
	return err
}

func (h *Handlers) GetDirectory(ctx context.Context, request GetDirectoryRequestObject) (GetDirectoryResponseObject, error) {
	version, err := h.Directory.GetVersion(ctx)
	if err != nil {
		return nil, err
	}
	etag := `"` + version + `"`
	if strings.Contains(model.GetOrDefault(request.Params.IfNoneMatch, ""), etag) {
		return GetDirectory304Response{}, nil
	}
	content, err := h.Directory.GetSnapshot(ctx, version, encodeDirectory)
	return encodedDirectoryResponse{etag: etag, content: content}, err
}

func encodeDirectory(hospitals []model.Hospital) ([]byte, error) {
	return json.Marshal(Directory{Items: convertItems(hospitals, toDirectoryEntry)})
}

func toDirectoryEntry(row model.Hospital) DirectoryEntry {
	return DirectoryEntry{
		ID: row.ID, Name: row.Name, Type: row.Type, City: row.City, State: row.State, Lat: row.Lat, Lng: row.Lng, TransferPhone: row.Phone(),
	}
}
