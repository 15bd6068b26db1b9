# PENDING(calendar)
from fastapi import APIRouter

router = APIRouter()
