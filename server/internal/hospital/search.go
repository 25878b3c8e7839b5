package hospital

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"wardline/server/internal/geo"
	"wardline/server/internal/model"
)

// Coordinates have a precision of about a metre, so a hospital that far beyond maxKm counts as on the limit.
const distanceToleranceKm = 0.001

type SearchInput struct {
	Need
	Origin            geo.Point
	MaxKm             float64
	OpenBedsOnly      bool
	ExcludeDiverting  bool
	ExcludeHospitalID *uuid.UUID
	Sort              model.SearchSort
	Page              model.Page
}

type SearchResult struct {
	model.List[*Match]
	TotalCount int
}

// Search reads committed rows on every call, so it reflects each earlier publish and outcome on every instance.
func (s *Service) Search(ctx context.Context, actor model.Actor, input SearchInput) (SearchResult, error) {
	if err := actor.RequireNotSuspended(); err != nil {
		return SearchResult{}, err
	}
	radiusKm := input.MaxKm + distanceToleranceKm
	condition, args := buildSearchCondition(input, geo.ComputeBoundingBox(input.Origin, radiusKm))
	matches, err := s.findMatches(ctx, input.Origin, input.Need, condition, args...)
	if err != nil {
		return SearchResult{}, err
	}
	matches = slices.DeleteFunc(matches, func(match *Match) bool {
		return match.DistanceKm > radiusKm || model.PointsTo(input.ExcludeHospitalID, match.Hospital.ID)
	})
	sortMatches(matches, input.Need, input.Sort)

	start := min(input.Page.Offset, len(matches))
	end := min(start+input.Page.Limit, len(matches))
	page := model.List[*Match]{Items: matches[start:end], HasMore: end < len(matches)}
	return SearchResult{List: page, TotalCount: len(matches)}, nil
}

// buildSearchCondition drops a hospital for lacking the bed type or specialty only when it is reporting.
func buildSearchCondition(input SearchInput, box geo.Box) (condition string, args []any) {
	condition = "is_searchable AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?"
	args = []any{box.South, box.North, box.West, box.East}
	if input.Specialty != nil {
		condition += " AND (status_updated_at IS NULL OR ? = ANY (specialties))"
		args = append(args, *input.Specialty)
	}
	if input.OpenBedsOnly {
		condition += " AND open_beds > 0"
	}
	if input.ExcludeDiverting {
		condition += " AND diversion = 'open'"
	}
	return condition, args
}
