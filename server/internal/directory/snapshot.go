package directory

import (
	"context"
	"sync"

	"wardline/server/internal/model"
)

// Snapshot is the encoded directory of one version.
type Snapshot struct {
	JSON        []byte
	GzippedJSON []byte
}

type snapshotCache struct {
	mutex   sync.Mutex
	version string
	content Snapshot
}

// GetVersion returns a value that changes whenever the listed hospitals may have changed.
func (s *Service) GetVersion(ctx context.Context) (string, error) {
	var version string
	err := s.DB.WithContext(ctx).Raw("SELECT version FROM directory_version").Scan(&version).Error
	return version, err
}

// GetSnapshot returns the result of encode for every hospital that is not delisted. It loads and encodes them once
// per version. The caller has read version before the rows, so a concurrent import can make the content newer
// than its version, but never older.
func (s *Service) GetSnapshot(ctx context.Context, version string, encode func([]model.Hospital) (Snapshot, error)) (Snapshot, error) {
	s.snapshot.mutex.Lock()
	defer s.snapshot.mutex.Unlock()
	if s.snapshot.version == version {
		return s.snapshot.content, nil
	}
	var hospitals []model.Hospital
	err := s.DB.WithContext(ctx).Select("id, name, type, city, state, lat, lng, main_phone, transfer_phone").
		Where("NOT is_delisted").Order("name, id").Find(&hospitals).Error
	if err != nil {
		return Snapshot{}, err
	}
	content, err := encode(hospitals)
	if err != nil {
		return Snapshot{}, err
	}
	s.snapshot.version, s.snapshot.content = version, content
	return content, nil
}
