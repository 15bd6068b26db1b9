# PENDING(billing)
from fastapi import APIRouter

router = APIRouter()
