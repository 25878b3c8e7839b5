package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"

	"wardline/server/internal/directory"
	"wardline/server/internal/model"
)

type acceptsGzipKey struct{}

// negotiateGzip lets the handler choose a cached encoding. Echo's Gzip middleware would compress each response anew.
func negotiateGzip(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		acceptsGzip := strings.Contains(request.Header.Get("Accept-Encoding"), "gzip")
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), acceptsGzipKey{}, acceptsGzip)))
		c.Response().Header().Add("Vary", "Accept-Encoding")
		return next(c)
	}
}

// encodedDirectoryResponse sends cached JSON, where the generated response type would encode it for each request.
type encodedDirectoryResponse struct {
	etag        string
	snapshot    directory.Snapshot
	acceptsGzip bool
}

func (r encodedDirectoryResponse) VisitGetDirectoryResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("ETag", r.etag)
	content := r.snapshot.JSON
	if r.acceptsGzip {
		w.Header().Set("Content-Encoding", "gzip")
		content = r.snapshot.GzippedJSON
	}
	w.WriteHeader(http.StatusOK)
	_, err := w.Write(content)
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
	acceptsGzip, _ := ctx.Value(acceptsGzipKey{}).(bool)
	snapshot, err := h.Directory.GetSnapshot(ctx, version, encodeDirectory)
	return encodedDirectoryResponse{etag: etag, snapshot: snapshot, acceptsGzip: acceptsGzip}, err
}

func encodeDirectory(hospitals []model.Hospital) (directory.Snapshot, error) {
	content, err := json.Marshal(Directory{Items: convertItems(hospitals, toDirectoryEntry)})
	if err != nil {
		return directory.Snapshot{}, err
	}
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err = writer.Write(content)
	err = errors.Join(err, writer.Close())
	return directory.Snapshot{JSON: content, GzippedJSON: compressed.Bytes()}, err
}

func toDirectoryEntry(row model.Hospital) DirectoryEntry {
	return DirectoryEntry{
		ID: row.ID, Name: row.Name, Type: row.Type, City: row.City, State: row.State, Lat: row.Lat, Lng: row.Lng, TransferPhone: row.Phone(),
	}
}
